import type { ReactNode } from 'react';
import * as member from './member';
import * as newcomer from './newcomer';
import * as office from './office';

// A phone app is one bundle, so there is nothing to fetch.
const DOWNLOADS = { member, newcomer, office };
type Downloads = typeof DOWNLOADS;

/** A component from one of the web app's later downloads. It belongs inside `WhenDownloaded`. */
export const downloaded = <Download extends keyof Downloads, Name extends keyof Downloads[Download]>(
  download: Download,
  name: Name,
) => DOWNLOADS[download][name];

export const WhenDownloaded = ({ children }: { children: ReactNode }) => children;
