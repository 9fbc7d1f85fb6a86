import type { NewsItem } from '@loyalty/contract/news';
import { art, colors } from '@loyalty/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Waves } from '@/components/atoms/Waves/Waves';
import { Text } from '@/components/ui/Text/Text';
import { serverOrigin } from '@/lib/env';
import { useFormat } from '@/lib/format';
import { Picture } from '@/lib/picture';
import { useIsOnline } from '@/src/hooks/useIsOnline';

export const CARD_RATIO = 16 / 9;

const LOOKS = {
  event: { tone: 'pink', line: art.blush },
  menu: { tone: 'amber', line: art.glaze },
} as const;

export function NewsByline({ item, isShort }: { item: NewsItem; isShort?: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Badge tone={LOOKS[item.category].tone} label={t(`news.${item.category}`)} />
      <Text variant="meta" className="shrink">
        {(isShort ? format.day : format.date)(item.publishedAt)}
      </Text>
    </View>
  );
}

interface PictureProps {
  item: NewsItem;
  style: ViewStyle;
  onLoad?: (ratio: number) => void;
}

/** Waves in the category's colour stand in for a picture that is missing or cannot be fetched. */
export function NewsPicture({ item: { imageUrl, category }, style, onLoad }: PictureProps): ReactNode {
  const uri = imageUrl?.startsWith('/') ? serverOrigin() + imageUrl : imageUrl;
  // A failure holds for one picture (cards are recycled) and only until the network changes.
  const attempt = `${useIsOnline()} ${uri}`;
  const [failed, setFailed] = useState<string>();
  const { tone, line } = LOOKS[category];
  return (
    <View className="overflow-hidden" style={[{ backgroundColor: colors[tone].fill }, style]}>
      {uri && failed !== attempt ? (
        <Picture uri={uri} onLoad={onLoad} onError={() => setFailed(attempt)} />
      ) : (
        <Waves ground={colors[tone].fill} line={line} />
      )}
    </View>
  );
}
