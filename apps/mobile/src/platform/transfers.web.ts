import { fetchHttp, type Http } from '@reader/storage';
import { snapshotOf } from './files.web';

export const http: Http = fetchHttp((file) => snapshotOf(file.location));

export const downloadFromSite: Http['download'] = http.download;
