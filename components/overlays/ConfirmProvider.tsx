import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { type Confirmation, ConfirmContext } from '@/hooks/useConfirm';

import { SheetHost } from './SheetHost';

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Provides `useConfirm` to screens and to sheets, which is why it encloses the sheet host. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  // A link or a notification can open another screen, to which the question does not belong.
  const declineRequest = useEffectEvent(() => answerRequest(false));
  useEffect(() => {
    if (!request || !navigation) return;
    const routeKey = navigation.getCurrentRoute()?.key;
    return navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) declineRequest();
    });
  }, [navigation, request]);

  return (
    <ConfirmContext value={confirm}>
      <SheetHost>
        {children}
        {request && (
          <Sheet
            title={request.title}
            onClose={() => answerRequest(false)}
            footer={
              <>
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => answerRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? t('common.cancel')}
                  variant="text"
                  onPress={() => answerRequest(false)}
                />
              </>
            }
          >
            <Text>{request.text}</Text>
          </Sheet>
        )}
      </SheetHost>
    </ConfirmContext>
  );
}
