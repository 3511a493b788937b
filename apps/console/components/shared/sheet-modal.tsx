// The system fades a modal out by itself, also one that has been unmounted.
import { Modal, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function SheetModal(props: ModalProps) {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType={animationType} {...props} />;
}
