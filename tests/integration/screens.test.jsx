import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app/App';
import { restoreScreens } from '@/app/backup/routes';
import { LockScreen } from '@/app/lock/LockScreen';
import { ModuleTabs, TAB_SCREENS } from '@/app/navigation/ModuleTabs';
import { STACK_SCREENS } from '@/app/navigation/routes';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { RecoveryScreen } from '@/app/storage/RecoveryScreen';
import { AppText } from '@/components/ui';
import { t } from '@/constants/text';
import { insertSampleData } from '@/dev/sampleData';
import { MODULE_NAMES } from '@/domain/settings';
import { getLockController } from '@/services/lock';
import { completeOnboarding, updateSettings } from '@/services/settings';
import { createInstallation } from '@/tests/support/installation';
import { renderApp } from '@/tests/support/renderApp';
import { renderWithTheme } from '@/tests/support/renderWithTheme';
import { selectRouteParams } from '@/tests/support/routeParams';
import { findScreenProblems } from '@/tests/support/screenChecks';
import { createTestContext, createTestPlatform } from '@/tests/support/testContext';

const TOUR_TIMEOUT_MS = 240_000;
const ALL_MODULES = { mode: 'advanced', modules: [...MODULE_NAMES] };

/** Returns the navigation object of the route that contains `Component`. */
function getNavigation(Component) {
  let node = screen.UNSAFE_root.findByType(Component);
  while (!node.props.navigation) node = node.parent;
  return node.props.navigation;
}

/** Opens and closes each of `screenGetters`. Returns their problems, and the routes that found no record. */
async function visitRoutes(navigation, screenGetters, paramsByRoute) {
  const problems = [];
  const routesWithoutRecord = [];
  for (const [name, getComponent] of Object.entries(screenGetters)) {
    await act(async () => navigation.navigate(name, paramsByRoute[name]));
    problems.push(...(await findScreenProblems(getComponent())));
    const node = screen.UNSAFE_root.findByType(getComponent());
    if (node.findAllByProps({ title: t('common.errors.missingTitle') }).length > 0)
      routesWithoutRecord.push(name);
    await act(async () => navigation.popToTop());
  }
  return { problems, routesWithoutRecord };
}

/** Mounts the app once on the data of `insertData`, and visits every stack route and every tab. */
async function visitAllScreens(insertData) {
  let paramsByRoute;
  await renderApp(async (context) => {
    await insertData(context);
    paramsByRoute = await selectRouteParams(context.database);
  });
  await findScreenProblems(ModuleTabs);
  const navigation = getNavigation(ModuleTabs);
  const result = await visitRoutes(navigation, STACK_SCREENS, paramsByRoute);
  // Tabs come last because they stay mounted.
  for (const [name, getComponent] of Object.entries(TAB_SCREENS)) {
    await act(async () => navigation.navigate('Tabs', { screen: name }));
    result.problems.push(...(await findScreenProblems(getComponent())));
  }
  return result;
}

test('every stack route has an entry in selectRouteParams', async () => {
  const paramsByRoute = await selectRouteParams((await createTestContext()).database);
  expect(Object.keys(paramsByRoute).sort()).toEqual(Object.keys(STACK_SCREENS).sort());
});

test('findScreenProblems reports a string outside Text and an unresolved placeholder', async () => {
  function FaultyScreen() {
    return (
      <View>
        {0}
        <AppText role="heading">{'{{name}}'}</AppText>
      </View>
    );
  }
  renderWithTheme(createTestPlatform().platform, <FaultyScreen />);
  expect(await findScreenProblems(FaultyScreen)).toEqual([
    'FaultyScreen: "0" is a child of View',
    'FaultyScreen shows "{{name}}"',
  ]);
});

test(
  'every route and tab renders the sample year',
  async () => {
    const result = await visitAllScreens(async (context) => {
      await insertSampleData(context, 'year');
      await updateSettings(context, ALL_MODULES);
      await context.platform.backup.account.createAccount('ruth@example.com', 'password');
    });
    expect(result).toEqual({ problems: [], routesWithoutRecord: [] });
  },
  TOUR_TIMEOUT_MS,
);

test(
  'every route and tab renders without records',
  async () => {
    const { problems, routesWithoutRecord } = await visitAllScreens((context) =>
      completeOnboarding(context, { ...ALL_MODULES, role: 'publisher' }),
    );
    expect(problems).toEqual([]);
    expect(routesWithoutRecord).toEqual(
      expect.arrayContaining(Object.keys(STACK_SCREENS).filter((name) => /^Edit|Detail$/.test(name))),
    );
  },
  TOUR_TIMEOUT_MS,
);

test('onboarding and the lock screen render', async () => {
  const { platform } = await renderApp();
  expect(await findScreenProblems(OnboardingScreen)).toEqual([]);
  await act(async () => getLockController(platform).lockNow());
  expect(await findScreenProblems(LockScreen)).toEqual([]);
});

test('the recovery screen and its restore routes render without a database', async () => {
  const paramsByRoute = await selectRouteParams((await createTestContext()).database);
  const { platform, device } = await createInstallation();
  device.secrets.clear();
  render(<App platform={platform} />);
  expect(await findScreenProblems(RecoveryScreen)).toEqual([]);
  const { problems } = await visitRoutes(getNavigation(RecoveryScreen), restoreScreens, paramsByRoute);
  expect(problems).toEqual([]);
});
