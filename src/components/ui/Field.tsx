import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { Row } from './Stack';
import { Text } from './Text';

export const FIELD_PADDING = 14;

export function FieldLabel(props: TextProps): ReactNode {
  return <Text variant="label" color="textSecondary" {...props} />;
}

interface FieldFrameProps {
  isActive?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The outline of a TextField or a SelectField. */
export function FieldFrame({ isActive, isInvalid, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={10} style={[styles.frame, isActive && styles.active, isInvalid && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: FIELD_PADDING,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primaryForeground },
  invalid: { borderColor: colors.error },
}));
