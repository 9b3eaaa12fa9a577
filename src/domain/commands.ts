export const COMMAND_GROUPS = ['move', 'article', 'mark', 'view', 'go'] as const;

type CommandGroup = (typeof COMMAND_GROUPS)[number];

/**
 * Every keyboard command, in the order of the help screen. A shortcut is a lower-case letter, a symbol or a key
 * name, with optional `Mod+` (Command or Control) and `Shift+` prefixes.
 */
export const COMMANDS = {
  next: { group: 'move', shortcuts: ['j'] },
  previous: { group: 'move', shortcuts: ['k'] },
  moveDown: { group: 'move', shortcuts: ['ArrowDown'] },
  moveUp: { group: 'move', shortcuts: ['ArrowUp'] },
  moveRight: { group: 'move', shortcuts: ['ArrowRight'] },
  moveLeft: { group: 'move', shortcuts: ['ArrowLeft'] },
  pageDown: { group: 'move', shortcuts: ['Space'] },
  pageUp: { group: 'move', shortcuts: ['Shift+Space'] },
  nextSource: { group: 'move', shortcuts: ['Shift+j'] },
  previousSource: { group: 'move', shortcuts: ['Shift+k'] },

  open: { group: 'article', shortcuts: ['Enter', 'o'] },
  preview: { group: 'article', shortcuts: ['p'] },
  openMenu: { group: 'article', shortcuts: ['.'] },
  toggleStar: { group: 'article', shortcuts: ['s'] },
  toggleMustRead: { group: 'article', shortcuts: ['Shift+m'] },
  share: { group: 'article', shortcuts: ['Shift+s'] },
  openInBrowser: { group: 'article', shortcuts: ['v'] },
  handOff: { group: 'article', shortcuts: ['h'] },

  toggleRead: { group: 'mark', shortcuts: ['m'] },
  markAllRead: { group: 'mark', shortcuts: ['Shift+a'] },
  openMarkSheet: { group: 'mark', shortcuts: ['a'] },
  markAbove: { group: 'mark', shortcuts: ['['] },
  markBelow: { group: 'mark', shortcuts: [']'] },
  undo: { group: 'mark', shortcuts: ['z', 'Mod+z'] },

  refresh: { group: 'view', shortcuts: ['r'] },
  search: { group: 'view', shortcuts: ['/'] },
  cycleFilter: { group: 'view', shortcuts: ['f'] },
  toggleOrder: { group: 'view', shortcuts: ['Shift+o'] },
  showArticleMode: { group: 'view', shortcuts: ['e'] },
  showWebMode: { group: 'view', shortcuts: ['w'] },
  showTextMode: { group: 'view', shortcuts: ['t'] },

  back: { group: 'go', shortcuts: ['Escape'] },
  openSources: { group: 'go', shortcuts: ['1'] },
  openMustRead: { group: 'go', shortcuts: ['2'] },
  openAccounts: { group: 'go', shortcuts: ['3'] },
  openSettings: { group: 'go', shortcuts: ['4'] },
  addFeed: { group: 'go', shortcuts: ['n', '+'] },
  openHelp: { group: 'go', shortcuts: ['?'] },
} as const satisfies Record<string, { group: CommandGroup; shortcuts: readonly string[] }>;

export type CommandId = keyof typeof COMMANDS;

export const COMMAND_IDS = Object.keys(COMMANDS) as CommandId[];

export interface KeyStroke {
  /** The character typed, or a key name as in the DOM's `KeyboardEvent.key`. */
  key: string;
  shiftKey?: boolean;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  repeat?: boolean;
}

const COMMAND_BY_SHORTCUT = new Map<string, CommandId>(
  COMMAND_IDS.flatMap((id) => COMMANDS[id].shortcuts.map((shortcut) => [shortcut, id] as const)),
);

function formatShortcut({ key, shiftKey, ctrlKey, metaKey, altKey }: KeyStroke): string {
  // Layouts type symbols with Shift, Option or AltGr (Control and Alt), so those are not modifiers of a symbol.
  if (/^[^a-z ]$/i.test(key)) return metaKey || (ctrlKey && !altKey) ? `Mod+${key}` : key;

  const name = key.length === 1 ? key.toLowerCase().replace(' ', 'Space') : key;
  return [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', shiftKey && 'Shift', name]
    .filter(Boolean)
    .join('+');
}

export function isMovementCommand(id: CommandId): boolean {
  return COMMANDS[id].group === 'move';
}

/** Returns the command for a key stroke. Only movement repeats while a key is held. */
export function findCommand(stroke: KeyStroke): CommandId | null {
  const id = COMMAND_BY_SHORTCUT.get(formatShortcut(stroke));
  return id && (!stroke.repeat || isMovementCommand(id)) ? id : null;
}
