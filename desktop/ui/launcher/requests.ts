import axios, {isAxiosError} from 'axios';
import type {
  AccountRequest,
  CompanionStatus,
  FreezeRequest,
  LauncherErrorCode,
  ScanRequest,
  StoredFinding,
  UnpairResponse,
} from '../../launcherApi';

const http = axios.create({baseURL: '/api'});

export async function fetchStatus(): Promise<CompanionStatus> {
  return (await http.get<CompanionStatus>('/status')).data;
}

export async function fetchFindings(): Promise<StoredFinding[]> {
  return (await http.get<StoredFinding[]>('/findings')).data;
}

export async function saveScan(scan: ScanRequest): Promise<void> {
  await http.post('/scans', scan);
}

export async function eraseResults(): Promise<void> {
  await http.delete('/scans');
}

export async function setAccountFixed(edit: AccountRequest): Promise<void> {
  await http.patch('/accounts', edit);
}

export async function setFreeze(edit: FreezeRequest): Promise<void> {
  await http.patch('/freezes', edit);
}

export async function pairPhone(code: string): Promise<void> {
  await http.put('/pairing', {code});
}

export async function unpairPhone(): Promise<UnpairResponse> {
  return (await http.delete<UnpairResponse>('/pairing')).data;
}

export async function shareFindings(): Promise<void> {
  await http.post('/pairing/sharing', {});
}

export async function syncNow(): Promise<void> {
  await http.post('/sync', {});
}

export async function openLink(url: string): Promise<void> {
  await http.post('/links', {url});
}

export function getErrorCode(error: unknown): LauncherErrorCode | undefined {
  return isAxiosError<{code?: LauncherErrorCode}>(error)
    ? error.response?.data.code
    : undefined;
}
