import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useErrorText } from '@/hooks/useErrorText';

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

interface Props extends FieldTexts {
  errorCode?: string;
  children: ReactNode;
}

/** The label and hint above a control, and its error under it. */
export function FieldFrame({ label, hint, isOptional, errorCode, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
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
    </View>
  );
}

export function FieldError({ code }: { code?: string }) {
  const { getFieldErrorText } = useErrorText();
  if (code === undefined) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={20} color="error" />
      <Text variant="label" color="error" style={styles.errorText}>
        {getFieldErrorText(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
