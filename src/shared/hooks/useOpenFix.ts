import {getTaskId, type TaskRef} from '../../domain/tasks/taskRecord';
import {startTask} from '../../domain/tasks/taskTransitions';
import {useAppNavigation} from './useAppNavigation';
import {useRuntime} from './useRuntime';

/** Returns a function that opens the fix for `ref`, creating its task when it has none. */
export function useOpenFix(): (ref: TaskRef) => void {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  return ref => {
    store.update((draft, now) => startTask(draft, ref, now));
    navigation.navigate('FixDetail', {taskId: getTaskId(ref)});
  };
}
