import { TITLE_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';

interface CenteredHeadingProps {
  title: string;
}

export const CenteredHeading = ({ title }: CenteredHeadingProps) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="title"
    maxFontSizeMultiplier={TITLE_FONT_SCALE}
    isCentered
  >
    {title}
  </AppText>
);
