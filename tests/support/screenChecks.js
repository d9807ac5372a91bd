import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { t } from '@/constants/text';

const TEXT_HOST_TYPES = ['Text', 'TextInput'];
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 120 } }, persist() {} };
/** An unresolved placeholder, or a value that was converted to text by mistake. */
const MALFORMED_TEXT = /\{\{|\bundefined\b|\bNaN\b|\[object /;

/** Returns the native views and the strings under `node`. Each string has the type of the view that holds it. */
function collectHostContent(node, hostType = null, content = { views: [], strings: [] }) {
  if (typeof node === 'string') content.strings.push({ text: node, hostType });
  else {
    const isHost = typeof node.type === 'string';
    if (isHost) content.views.push(node);
    for (const child of node.children) collectHostContent(child, isHost ? node.type : hostType, content);
  }
  return content;
}

/** Resolves to the content of the mounted `Component` once it has a heading and nothing is loading. */
function waitForContent(Component) {
  return waitFor(
    () => {
      const node = screen.UNSAFE_root.findByType(Component);
      const providers = screen.UNSAFE_root.findAllByType(QueryClientProvider, { deep: false });
      const queries = providers.flatMap(({ props }) => props.client.getQueryCache().getAll());
      const unfinishedQueries = queries.filter(({ state }) => state.fetchStatus !== 'idle' || state.error);
      if (unfinishedQueries.length > 0) {
        const [{ queryHash, state }] = unfinishedQueries;
        throw new Error(`${Component.name}: query ${queryHash} is unfinished, with error ${state.error}`);
      }
      const content = collectHostContent(node);
      if (content.views.some(({ type }) => type === 'ActivityIndicator'))
        throw new Error(`${Component.name} shows an activity indicator`);
      if (!content.views.some(({ props }) => props.role === 'heading'))
        throw new Error(`${Component.name} has no heading`);
      return content;
    },
    { interval: 10, onTimeout: (error) => error },
  );
}

/** Waits for the screen `Component`, lays it out, and returns descriptions of what a phone would reject or garble. */
export async function findScreenProblems(Component) {
  const { views } = await waitForContent(Component);
  // Charts, grids and the map viewer render only after the native layout pass.
  const layoutHandlers = views.flatMap(({ props }) => props.onLayout ?? []);
  await act(async () => layoutHandlers.forEach((handleLayout) => handleLayout(LAYOUT_EVENT)));

  return (await waitForContent(Component)).strings.flatMap(({ text, hostType }) => {
    if (!TEXT_HOST_TYPES.includes(hostType)) return `${Component.name}: "${text}" is a child of ${hostType}`;
    const isFaulty = MALFORMED_TEXT.test(text) || text === t('common.errors.loadTitle');
    return isFaulty ? `${Component.name} shows "${text}"` : [];
  });
}
