export interface RowInputProps {
  label: string;
  value: string;
  hasError: boolean;
  isFocusRequested: boolean;
  onChangeText: (text: string) => void;
}
