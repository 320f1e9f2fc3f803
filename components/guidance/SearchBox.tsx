import { useTranslation } from 'react-i18next';

import { InputBox } from '@/components/sheets/InputBox';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MAX_QUERY_LENGTH } from '@/lib/guidance/search';

interface Props {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  query: string;
  onChange: (query: string) => void;
}

export function SearchBox({ label, placeholder = label, autoFocus, query, onChange }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={isLargeText ? t('guidance.search.shortPlaceholder') : placeholder}
      autoFocus={autoFocus}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        query !== '' && (
          <RoundButton icon="close" label={t('guidance.search.clear')} isPlain onPress={() => onChange('')} />
        )
      }
    />
  );
}
