import type { ServiceId } from '@riffle/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { isReadLaterService, type AccountService } from '@/domain/accounts';
import { RADIUS, TONES, useTheme } from '@/theme';

const MONOGRAMS: Record<ServiceId, string> = {
  feedbin: 'Fb',
  feedly: 'Fy',
  inoreader: 'In',
  newsblur: 'Nb',
  theoldreader: 'Or',
  bazqux: 'Bq',
  freshrss: 'Fr',
  miniflux: 'Mx',
  ttrss: 'Tt',
  nextcloud: 'Nc',
  instapaper: 'Ip',
  wallabag: 'Wb',
  readeck: 'Rd',
};

/** Decorative: the adjacent text names the service. */
export function ServiceTile({ service }: { service: AccountService }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[isReadLaterService(service) ? 'success' : 'accent'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {service === 'local' ? (
        <Icon name="phone-portrait" color={foreground} />
      ) : (
        <Text variant="cardTitle" weight="bold" color={foreground} allowFontScaling={false}>
          {MONOGRAMS[service]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: RADIUS.tile },
});
