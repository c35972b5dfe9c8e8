import { PressableScale } from './PressableScale';

/**
 * Extends the touch target of a button inside it to a whole row or card. It is not an
 * accessibility element, which would hide the buttons that it contains from screen readers.
 */
export function TouchArea(pressableProps) {
  return <PressableScale accessible={false} role="none" tabIndex={-1} {...pressableProps} />;
}
