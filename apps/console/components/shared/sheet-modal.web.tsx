// A closed sheet is unmounted at once, with its form. What fades out is an inert copy of it.
import { Modal, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '@/constants/theme';

const everyElementIn = (root: Element) => [...root.querySelectorAll('*')];

function fadeOutCopyOf(stage: HTMLElement) {
  const copy = stage.cloneNode(true) as HTMLElement;
  const scrolled = everyElementIn(stage).map(({ scrollTop }) => scrollTop);
  copy.inert = true;
  copy.ariaHidden = 'true';
  document.body.append(copy);
  everyElementIn(copy).forEach((element, index) => (element.scrollTop = scrolled[index]!));

  const timing = { duration: motionMs.sheetOut, easing: 'ease-in', fill: 'forwards' } as const;
  // The panel's own rise would start again in the copy.
  for (const rise of copy.getAnimations({ subtree: true })) rise.cancel();
  copy.querySelector('[data-testid=sheet-panel]')?.animate({ transform: 'translateY(48px)' }, timing);
  copy.animate({ opacity: 0 }, timing).onfinish = () => copy.remove();
}

const fadingOut = (stage: HTMLDivElement) => () => fadeOutCopyOf(stage);

export function SheetModal({ children, ...modal }: ModalProps) {
  const still = useReducedMotion();
  return (
    <Modal transparent {...modal}>
      <div ref={still ? undefined : fadingOut} style={{ position: 'fixed', inset: 0, display: 'flex' }}>
        {children}
      </div>
    </Modal>
  );
}
