import {StyleSheet} from 'react-native';

import {IconButton} from '../atoms/IconButton';

interface HeaderDeleteButtonProps {
  label: string;
  onPress: () => void;
}

export function HeaderDeleteButton(props: HeaderDeleteButtonProps) {
  return (
    <IconButton
      icon="trash-can-outline"
      color="error"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the page margin.
  button: {marginRight: -12},
});
