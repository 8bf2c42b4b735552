import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../../constants/spacing";
import { useNewSearch } from "../../contexts/NewSearchContext";
import { useColors } from "../../hooks/useColors";

/** Tints the search field for a moment when a new search starts. */
export function NewSearchHighlight(): ReactNode {
  const { accentSurface } = useColors();
  const { request } = useNewSearch();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (request) {
      const timing = { duration: MOTION_DURATION_MS };
      opacity.set(
        withSequence(withTiming(1, timing), withDelay(request.focusDelayMs, withTiming(0, timing)))
      );
    }
  }, [opacity, request]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <Animated.View
      testID="new-search-highlight"
      style={[StyleSheet.absoluteFill, { backgroundColor: accentSurface }, animatedStyle]}
    />
  );
}
