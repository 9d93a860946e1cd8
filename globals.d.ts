/// <reference types="expo/types" />
import 'react-native-svg';

// Phosphor's icon sources pass a className that react-native-svg does not declare.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
