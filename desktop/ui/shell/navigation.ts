import {create} from 'zustand';

export type PageName = 'passwords' | 'fixes' | 'phone';

export const useCurrentPage = create<PageName>(() => 'passwords');

export function openPage(page: PageName): void {
  useCurrentPage.setState(page, true);
}
