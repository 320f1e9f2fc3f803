import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { spacing } from '@/constants/theme';
import { useToast } from '@/hooks/useToast';
import { createFakeApi } from '@/test/fakeApi';
import { renderWithProviders } from '@/test/render';

const FOOTER_HEIGHT = 120;

function FooterWithToast() {
  const { showToast } = useToast();
  return (
    <Footer>
      <Button label="Speichern" onPress={() => showToast('Gespeichert')} />
    </Footer>
  );
}

test('a toast stays above the footer', async () => {
  createFakeApi();
  await renderWithProviders(<FooterWithToast />);
  const button = screen.getByRole('button', { name: 'Speichern' });

  fireEvent(button, 'layout', { nativeEvent: { layout: { height: FOOTER_HEIGHT } } });
  fireEvent.press(button);

  expect(screen.UNSAFE_getByProps({ role: 'status' }).children[0]).toHaveStyle({
    marginBottom: FOOTER_HEIGHT + spacing.sm,
  });
});
