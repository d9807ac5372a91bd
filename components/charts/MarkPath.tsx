import { Path, type PathProps } from 'react-native-svg';

/** Replaces victory-native's path, whose `accessibilityHint` react-native-svg passes on to a browser's DOM. */
export function MarkPath({ d, style }: { d?: string; style?: PathProps & { padding?: number } }) {
  // Victory adds these two, which are not drawing attributes.
  const { padding, pointerEvents, ...attributes } = style ?? {};
  return <Path d={d} {...attributes} />;
}
