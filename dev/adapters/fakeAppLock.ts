import i18next from 'i18next';

import type { AppLock } from '@/services/device/types';

const DIALOG_STYLE = `
  margin: auto auto 12px; width: min(320px, 100vw - 72px); padding: 24px; border: 0; border-radius: 28px;
  color-scheme: light dark; font: 500 18px/24px system-ui, sans-serif; text-align: center`;
const BUTTON_STYLE = `
  display: block; width: 100%; min-height: 48px; margin-top: 12px; border: 0; border-radius: 24px;
  font: inherit; cursor: pointer`;

function createButton(label: string, returnValue: string): HTMLButtonElement {
  return Object.assign(document.createElement('button'), {
    textContent: label,
    value: returnValue,
    style: BUTTON_STYLE,
  });
}

/** A browser dialog in place of the system's biometric prompt. */
export const fakeAppLock: AppLock = {
  isAvailable: async () => true,
  setPreviewHidden: async () => undefined,

  authenticate({ message, cancelLabel }) {
    const confirmLabel = i18next.language === 'en' ? 'Use fingerprint' : 'Fingerabdruck verwenden';
    const form = Object.assign(document.createElement('form'), { method: 'dialog' });
    form.append(message, createButton(confirmLabel, 'success'), createButton(cancelLabel, 'failed'));
    const dialog = Object.assign(document.createElement('dialog'), {
      ariaLabel: message,
      style: DIALOG_STYLE,
    });
    dialog.append(form);
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'success' ? 'success' : 'failed');
      });
    });
  },
};
