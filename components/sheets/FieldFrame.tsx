import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useErrorText } from '@/hooks/useErrorText';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FieldContainer, type FieldContainerProps } from './FieldContainer';

/** Binds a field to a form of `useDraftForm`. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export interface FieldTexts {
  label: string;
  /** Says what the value is for, or where to find it. */
  hint?: string;
  isOptional?: boolean;
}

interface Props extends FieldTexts, FieldContainerProps {
  errorCode?: string;
}

/** The label and hint above a control, and its error under it. */
export function FieldFrame({ label, hint, isOptional, errorCode, children, ...refs }: Props) {
  const { t } = useTranslation();
  return (
    <FieldContainer {...refs}>
      <View>
        <Text variant="bodyStrong">
          {label}
          {isOptional && <Text color="onSurfaceVariant"> {t('common.optional')}</Text>}
        </Text>
        {hint ? (
          <Text variant="secondary" color="onSurfaceVariant">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError code={errorCode} />
    </FieldContainer>
  );
}

export function FieldError({ code }: { code?: string }) {
  const { getFieldErrorText } = useErrorText();
  const isLargeText = useIsLargeText();
  const text = code === undefined ? undefined : getFieldErrorText(code);
  useChangeAnnouncement(text);
  if (text === undefined) return null;
  return (
    <View role="alert" style={styles.error}>
      {!isLargeText && <Icon name="alert-circle" size={20} color="error" />}
      <Text variant="label" color="error" style={styles.errorText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
