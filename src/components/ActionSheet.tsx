import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'destructive' | 'testID'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. Choosing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  return (
    <Sheet {...props}>
      <ScrollView bounces={false} contentContainerStyle={styles.list}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              props.onClose();
              action.onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
