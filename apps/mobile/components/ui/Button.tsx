import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, TOUCH, usePalette, type Ink } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Action {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export interface ButtonProps extends Action {
  /** `danger` is outlined; `destroy` is the solid one that confirms it. */
  look?: 'solid' | 'outline' | 'link' | 'danger' | 'destroy';
  icon?: IconName;
  /** Shares its row's width. */
  grow?: boolean;
  /** Read out in place of a label that needs its surroundings. */
  spoken?: string;
}

export function Button({ label, look = 'solid', icon, grow, spoken, ...action }: ButtonProps): ReactElement {
  const theme = usePalette();
  const outlined = { backgroundColor: theme.card, borderWidth: 1, borderColor: theme.inputBorder };
  const { ink, frame } = (
    {
      solid: { ink: 'onSolid', frame: { backgroundColor: theme.solid } },
      destroy: { ink: 'onSolid', frame: { backgroundColor: theme.solidDanger } },
      outline: { ink: 'link', frame: outlined },
      danger: { ink: 'moneyOut', frame: outlined },
      link: { ink: 'link', frame: styles.link },
    } as const
  )[look];
  return (
    <Touch {...action} aria-label={spoken ?? label} style={[styles.button, frame, grow && styles.grow]}>
      {icon && <Icon name={icon} size={14} ink={ink} />}
      <Text variant="strong" ink={ink} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  ink = 'link',
  ...action
}: Action & { icon: IconName; ink?: Ink }): ReactElement {
  return (
    <Touch {...action} aria-label={label} style={styles.icon}>
      <Icon name={icon} size={icon.startsWith('angle') ? 26 : 19} ink={ink} />
    </Touch>
  );
}

const ADD_SIZE = 56;
/** The room that a list leaves at its end for the floating button. */
export const ADD_CLEARANCE = ADD_SIZE + 2 * GUTTER;

export function AddButton({ label, ...action }: Action): ReactElement {
  return (
    <Touch
      {...action}
      aria-label={label}
      style={[styles.icon, styles.floating, { backgroundColor: usePalette().solid }]}
    >
      <Icon name="plus" size={22} ink="onSolid" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    maxWidth: '100%',
  },
  link: { paddingHorizontal: 4, minWidth: TOUCH },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
  floating: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: ADD_SIZE,
    height: ADD_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: '0 4px 12px rgba(17, 24, 39, 0.3)',
  },
});
