import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/ui/Card';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { isFinalState, type PackageDetails } from '@models/package';
import { PhotoButton } from './PhotoButton';

export function PackagePhotos({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('packages');
  const isDecided = isFinalState(details.state);
  // A document shows the whole number, which the agent no longer sees after the decision.
  const photos = details.media.filter(({ kind }) =>
    isDecided ? kind === 'profile' || kind === 'portfolio' : kind !== 'signature',
  );
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('detail.photos')} />
      <Card>
        <Row gap={0} wraps style={styles.grid}>
          {photos.map((photo) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoButton photo={photo} gallery={photos} aspectRatio={1} />
            </View>
          ))}
        </Row>
        {isDecided && (
          <Text variant="caption" color="textTertiary">
            {t('detail.remotePhotos')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -4 },
  cell: { width: '33.3%', padding: 4 },
});
