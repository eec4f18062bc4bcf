import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import type {
  FamilyInvitation,
  FamilySeat,
  FamilySeatList,
} from '../../../services/planApi';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {
  createFamilyInvitation,
  listFamilySeats,
  revokeFamilySeat,
} from '../../../store/actions/familyActions';

type FamilySeats = {
  seatList: FamilySeatList | undefined;
  load: ReturnType<typeof useAsyncAction<[]>>;
  createInvitation: () => Promise<FamilyInvitation>;
  revokeSeat: (seatIndex: number) => Promise<void>;
};

/** Loads the owner's seats on opening and whenever the app returns to the foreground. */
export function useFamilySeats(): FamilySeats {
  const runtime = useRuntime();
  const [seatList, setSeatList] = useState<FamilySeatList>();
  const load = useAsyncAction(async () =>
    setSeatList(await listFamilySeats(runtime)),
  );
  const loadSeats = useEffectEvent(() => load.run());

  useEffect(() => {
    loadSeats();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        loadSeats();
      }
    });
    return () => subscription.remove();
  }, []);

  function replaceSeat(seatIndex: number, newSeats: FamilySeat[]): void {
    setSeatList(
      list =>
        list && {
          ...list,
          seats: list.seats
            .filter(seat => seat.seatIndex !== seatIndex)
            .concat(newSeats)
            .sort((a, b) => a.seatIndex - b.seatIndex),
        },
    );
  }

  return {
    seatList,
    load,
    async createInvitation() {
      try {
        const invitation = await createFamilyInvitation(runtime);
        const {seatIndex} = invitation;
        replaceSeat(seatIndex, [{seatIndex, state: 'invited'}]);
        return invitation;
      } catch (error) {
        // The seats may be full, or the server may have taken one for a reply that was lost.
        load.run();
        throw error;
      }
    },
    async revokeSeat(seatIndex) {
      await revokeFamilySeat(runtime, seatIndex);
      replaceSeat(seatIndex, []);
    },
  };
}
