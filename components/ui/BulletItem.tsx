import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

/** One point of a list of statements. */
export function BulletItem({ text, icon = 'circle-medium', color = 'primary' }: Props) {
  return (
    <Row style={styles.item}>
      <Icon name={icon} size={22} color={color} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, text: { flex: 1 } });
