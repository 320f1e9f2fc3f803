import { KeyboardAvoidingView, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { useFooterBottomPadding } from './Footer';

/** Ends above the keyboard. Android needs this too, because an edge-to-edge window is not resized. */
export function KeyboardAvoidingFrame({ hasFooter = false, ...props }: ViewProps & { hasFooter?: boolean }) {
  const footerBottomPadding = useFooterBottomPadding();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      // The keyboard may cover the space that the footer reserves for the home bar.
      keyboardVerticalOffset={hasFooter ? spacing.md - footerBottomPadding : 0}
    />
  );
}
