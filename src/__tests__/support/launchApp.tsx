import {act, render, screen, userEvent} from '@testing-library/react-native';
import {App} from '../../App';
import {getRuntime} from '../../store/runtime';
import type {TestPhone} from './testPhone';

/** Lets pending promises and the timers due within `durationMs` run. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app in a new process on `phone`. Calling it again is a relaunch from storage. */
export async function launchApp(
  phone: TestPhone,
  {showsOnboarding = false} = {},
) {
  if (!showsOnboarding) {
    await phone.seed(draft => {
      draft.preferences.hasSeenOnboarding = true;
    });
  }
  const services = {...phone.services};
  const {unmount} = render(<App services={services} />);
  await advanceTime();
  const user = userEvent.setup({advanceTimers: jest.advanceTimersByTime});
  const runtime = getRuntime(services);

  async function pressByRole(role: string, name: string | RegExp) {
    await user.press(await screen.findByRole(role, {name}));
    await advanceTime();
  }

  return {
    user,
    runtime,
    getData: runtime.store.getData,
    pressByRole,
    press: (name: string | RegExp) => pressByRole('button', name),
    openTab: (name: string) => pressByRole('tab', new RegExp(`^${name}`)),
    async quit() {
      await act(() => runtime.store.flush());
      unmount();
    },
  };
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;
