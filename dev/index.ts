import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { createBrowserServices } from './browser/browserServices';
import './browser/page.css';
import { TAB_STORAGE_KEYS } from './browser/tabStorage';
import { DesktopPage } from './panel/DesktopPage';

const DESKTOP_MIN_WIDTH = 760;

// main.ts sets both variables. Browser tests share one export, and give each tab its own server.
const apiUrl = sessionStorage.getItem(TAB_STORAGE_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;
const mailboxUrl = process.env.EXPO_PUBLIC_MAILBOX_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');

if (mailboxUrl && window.innerWidth >= DESKTOP_MIN_WIDTH) {
  registerRootComponent(() => createElement(DesktopPage, { apiUrl, mailboxUrl }));
} else {
  const services = createBrowserServices(apiUrl);
  registerRootComponent(() => createElement(App, { services }));
}
