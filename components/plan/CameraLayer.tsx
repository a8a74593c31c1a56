import type { ComponentProps, ReactElement, Ref } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Props = ComponentProps<typeof View> & { ref?: Ref<View>; settled: Pick<ViewStyle, 'transform'> };

/**
 * A view that fingers move by an animated style. Reanimated puts the last value that it told React of, which may be
 * an old one, after every style of ours; `settled` goes after that, so losing an animated value moves nothing.
 */
export const CameraLayer = Animated.createAnimatedComponent(function SettledView({
  settled,
  style,
  ...view
}: Props): ReactElement {
  return <View {...view} style={[style, settled]} />;
});
