import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PairNotice } from '../../domain/combinations/checkCombinations';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING, TYPOGRAPHY } from '../../ui/theme/tokens';
import { TONES } from '../../ui/theme/tones';
import { formatPairTitle, listBannerTexts, type BannerText } from './noticeText';
import { SEVERITY_STYLES } from './severityStyles';

const SIZES = {
  compact: { title: 'subhead', message: 'footnote', source: 'caption', iconSize: 18 },
  large: { title: 'body', message: 'body', source: 'footnote', iconSize: 24 },
} as const;

type BannerSize = keyof typeof SIZES;

function Banner({ text, size }: { text: BannerText; size: BannerSize }): ReactNode {
  const { colors } = useTheme();
  const { icon, tone } = SEVERITY_STYLES[text.severity];
  const { foreground, background } = TONES[tone];
  const { title, message, source, iconSize } = SIZES[size];
  return (
    <Row
      accessible
      gap="md"
      align="flex-start"
      style={[styles[size], { backgroundColor: colors[background] }]}
    >
      <Column justify="center" style={{ height: TYPOGRAPHY[title].lineHeight }}>
        <Icon icon={icon} color={foreground} size={iconSize} />
      </Column>
      <Column isFlexible gap="xxs">
        {text.titles.map((titleText) => (
          <Text
            key={titleText}
            variant={title}
            weight="semibold"
            color={tone === 'neutral' ? 'text' : foreground}
          >
            {titleText}
          </Text>
        ))}
        <Text variant={message}>{text.message}</Text>
        <Text variant={source} color="secondaryText">
          {text.sourceText}
        </Text>
      </Column>
    </Row>
  );
}

interface NoticeBannersProps<Notice> {
  notices: readonly Notice[];
  /** By default a title names both substances. */
  formatTitle?: (notice: Notice) => string;
  size?: BannerSize;
}

export function NoticeBanners<Notice extends PairNotice>({
  notices,
  formatTitle = formatPairTitle,
  size = 'compact',
}: NoticeBannersProps<Notice>): ReactNode {
  if (notices.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {listBannerTexts(notices, formatTitle).map((text) => (
        <Banner key={text.severity + text.message} text={text} size={size} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  compact: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  large: { padding: SPACING.lg, borderRadius: RADII.card },
});
