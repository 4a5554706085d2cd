import { useRecyclingState } from '@shopify/flash-list';

import { AppText } from '../../../components/AppText';
import { ExpandableRow } from '../../../components/ExpandableRow';
import type { LicenseNotice } from '../../../types/licenses';

interface LicenseRowProps {
  notice: LicenseNotice;
}

export const LicenseRow = ({ notice }: LicenseRowProps) => {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [notice.name]);
  return (
    <ExpandableRow
      label={notice.name}
      description={notice.license}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <AppText variant="secondary" color="textSecondary" selectable>
        {notice.text}
      </AppText>
    </ExpandableRow>
  );
};
