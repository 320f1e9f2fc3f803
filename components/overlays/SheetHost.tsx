import { createContext, type ReactNode, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

type SetSheetIds = (update: (sheetIds: string[]) => string[]) => void;

const SheetIdsContext = createContext<string[]>([]);
const SetSheetIdsContext = createContext<SetSheetIds>(() => undefined);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>
        <Portal.Host>
          {/* A collapsable view exists natively only while hidden, which would reattach the native stack. */}
          <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </SheetIdsContext>
    </SetSheetIdsContext>
  );
}

/** Registers the calling sheet while it is mounted, and tells whether another sheet lies above it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const setSheetIds = use(SetSheetIdsContext);
  const sheetIds = use(SheetIdsContext);

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return sheetIds.includes(sheetId) && sheetIds.at(-1) !== sheetId;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
