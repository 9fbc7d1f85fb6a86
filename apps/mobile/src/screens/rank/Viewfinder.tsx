import { receiptCode } from '@loyalty/contract/receipts';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Notice } from '@/components/atoms/Notice/Notice';
import { Text } from '@/components/ui/Text/Text';
import type { CodeCamera } from '@/lib/camera';

const CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Asks for the camera and reads one receipt code. To read another, mount it again. */
export function Viewfinder({
  camera,
  onCode,
}: {
  camera: CodeCamera;
  onCode: (code: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isAllowed, setIsAllowed] = useState<boolean>();
  const [isBroken, setIsBroken] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const hasRead = useRef(false);

  useEffect(() => {
    camera.ask().then(setIsAllowed, () => setIsBroken(true));
  }, [camera]);

  // The user may come back from Settings having allowed it.
  useEffect(() => {
    if (isAllowed === false) return focusManager.subscribe(() => void camera.isAllowed().then(setIsAllowed));
  }, [camera, isAllowed]);

  function read(text: string): void {
    if (hasRead.current) return;
    const { data: code } = receiptCode.safeParse(text);
    if (!code) return setSawOtherCode(true);
    hasRead.current = true;
    onCode(code);
  }

  if (isBroken) return <Notice icon="camera-off" message={t('rank.cameraBroken')} />;
  if (isAllowed === false) {
    return (
      <Notice
        icon="camera-off"
        message={t('rank.cameraRefused')}
        onPress={() => void Linking.openSettings()}
      />
    );
  }
  return (
    <View className="overflow-hidden rounded-dialog bg-strong">
      <View className="h-60 px-10 py-8">
        {isAllowed && <camera.Reader onRead={read} onUnavailable={() => setIsBroken(true)} />}
        <View className="flex-1">
          {CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-8 w-8 border-surface ${corner}`} />
          ))}
        </View>
      </View>
      <Text variant="label" aria-live="polite" className="p-3 text-center text-surface">
        {t(sawOtherCode ? 'rank.otherCode' : 'rank.aim')}
      </Text>
    </View>
  );
}
