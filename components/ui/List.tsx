import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { useTheme } from '@/hooks/useTheme';

export function Divider() {
  const { colors } = useTheme();
  return <PaperDivider bold style={{ backgroundColor: colors.divider }} />;
}

/** Separates its children with hairlines. For long lists use FlatList with `Divider`. */
export function List({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
