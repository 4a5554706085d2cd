import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';

interface LinkRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A row that leads out of the app. */
export const LinkRow = (rowProps: LinkRowProps) => (
  <ListRow {...rowProps} trailing={<Icon name="open-in-new" size={20} color="textSecondary" />} />
);
