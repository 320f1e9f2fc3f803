import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheets/Sheet';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Note } from '@/components/ui/Note';
import { useChangeLanguage } from '@/hooks/account/useLanguage';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { type Language, LANGUAGES } from '@/lib/format/formatters';

/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English' };

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const changeLanguage = useChangeLanguage();
  const selectLanguage = useAction(async (value: Language) => {
    await changeLanguage(value);
    onClose();
  });

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <ChoiceGroup
        label={t('settings.language')}
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={selectLanguage.run}
      />
      <Note icon="email-outline" text={t('settings.languageNote')} />
    </Sheet>
  );
}
