import { type FlexAlignType, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/metrics';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  padding?: keyof typeof spacing;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space. */
  flex?: number;
}

export function Column({ gap = 'sm', padding, align, justify, flex, style, ...props }: LayoutProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column {...props} align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} />
  );
}
