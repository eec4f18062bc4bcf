/**
 * Registrable domains that share one account, keyed by the canonical domain.
 * Common ownership is not sufficient: one sign-in must work on all of them.
 */
export const DOMAIN_ALIASES: Readonly<Record<string, readonly string[]>> = {
  'apple.com': ['icloud.com', 'me.com'],
  'bankofamerica.com': ['bofa.com'],
  'citi.com': ['citibank.com', 'citicards.com'],
  'discord.com': ['discordapp.com'],
  'discover.com': ['discovercard.com'],
  'disneyplus.com': ['hulu.com', 'espn.com', 'disney.com'],
  'epicgames.com': ['fortnite.com'],
  'facebook.com': ['messenger.com'],
  'google.com': ['gmail.com', 'googlemail.com', 'youtube.com'],
  'instagram.com': ['threads.com', 'threads.net'],
  'microsoft.com': ['outlook.com', 'hotmail.com', 'live.com', 'xbox.com'],
  'playstation.com': ['sony.com', 'sonyentertainmentnetwork.com'],
  'schwab.com': ['schwabplan.com'],
  'steampowered.com': ['steamcommunity.com'],
  't-mobile.com': ['sprint.com'],
  'verizon.com': ['verizonwireless.com'],
  'wellsfargo.com': ['wf.com', 'wellsfargoadvisors.com'],
  'x.com': ['twitter.com'],
  'xfinity.com': ['comcast.com', 'comcast.net'],
  'yahoo.com': ['ymail.com'],
};
