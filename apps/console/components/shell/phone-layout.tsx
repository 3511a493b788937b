import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShellStyles } from './styles/shell.styles';

export function PhoneLayout({ children }: { children: ReactNode }) {
  return (
    <View role="main" style={useShellStyles().fill}>
      {children}
    </View>
  );
}
