import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import type {ColorName} from '@theme/colors';
import {Text} from './Text';

interface FieldErrorProps {
  message: string;
  color?: ColorName;
}

export function FieldError({message, color = 'error'}: FieldErrorProps) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Text role="alert" variant="caption" color={color}>
      {message}
    </Text>
  );
}
