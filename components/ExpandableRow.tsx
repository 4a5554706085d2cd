import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface ExpandableRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  children?: ReactNode;
}

export const ExpandableRow = ({
  isExpanded,
  onChange,
  children,
  ...rowProps
}: ExpandableRowProps) => (
  <View>
    <Touchable aria-expanded={isExpanded} haptic="light" onPress={() => onChange(!isExpanded)}>
      <ListRow
        {...rowProps}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      />
    </Touchable>
    {isExpanded && children && <View style={styles.content}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
