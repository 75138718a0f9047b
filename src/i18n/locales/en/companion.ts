export const companion = {
  'companion.back': 'Back',
  'companion.changeFailed': 'Couldn’t save that change. Try again.',
  'companion.clearSearch': 'Clear search',
  'companion.done': 'Done',
  'companion.moveDown': 'Move {name} down',
  'companion.moveUp': 'Move {name} up',
  'companion.remove': 'Remove {name}',
  'companion.reorder': 'Reorder',
  'companion.search': 'Search',

  'tab.setup': 'Setup',
  'tab.settings': 'Settings',
  'tab.account': 'Account',

  'setup.title': 'Chat in any language',
  'setup.subtitle': 'Three quick steps and Keyglot is ready.',
  'setup.finishedTitle': 'You’re all set',
  'setup.finishedSubtitle': 'Keyglot opens wherever you type.',
  'setup.done': 'Done',
  'setup.pending': 'Pending',
  'setup.enable.title': 'Enable the keyboard',
  'setup.enable.description': 'In your phone’s keyboard list',
  'setup.enable.action': 'Open keyboard list',
  'setup.select.title': 'Select Keyglot',
  'setup.select.description': 'Make it your active keyboard',
  'setup.select.action': 'Choose keyboard',
  'setup.try.title': 'Try it',
  'setup.try.description': 'Type something below',
  'setup.try.action': 'Start typing',
  'setup.testField': 'Test field',
  'setup.testPlaceholder': 'Try typing here…',
  'setup.translationTip':
    'In a chat, tap Translate on the keyboard and copy a message to read it in your language.',
  'setup.accountTip':
    'Typing is free. Translate, Grammar, Rewrite and Ask come with Keyglot Pro.',
  'setup.openAccount': 'Go to Account',
  'setup.notesTitle': 'Good to know',
  'setup.note.local.title': 'What stays on this phone',
  'setup.note.local.description':
    'Android warns about every keyboard you add. Your typing, learned words and clipboard history are kept only here.',
  'setup.note.sent.title': 'What is sent',
  'setup.note.sent.description':
    'Text you give to an AI feature, and text you copy in Translation Mode, goes through our server to an external AI model. Never from password fields.',
  'setup.note.builtIn.title': 'Keep your built-in keyboard',
  'setup.note.builtIn.description':
    'After a restart, Android needs it to unlock your phone.',

  'settings.writeFailed':
    'Couldn’t save your settings. They apply now, but may be lost after a restart.',
  'settings.appearance': 'Appearance',
  'settings.theme': 'Theme',
  'settings.theme.signature': 'Signature',
  'settings.theme.light': 'Light',
  'settings.theme.dark': 'Dark',
  'settings.theme.highVisibility': 'High Visibility',
  'settings.height': 'Keyboard height',
  'settings.percent': '{percent}%',
  'settings.feedback': 'Feedback',
  'settings.haptics': 'Vibrate on keypress',
  'settings.hapticStrength': 'Vibration strength',
  'settings.sound': 'Keypress sound',
  'settings.volume': 'Volume',
  'settings.typing': 'Typing',
  'settings.autoCap': 'Auto-capitalise',
  'settings.autoCap.description': 'Start each sentence with a capital',
  'settings.autoCorrect': 'Auto-correct',
  'settings.autoCorrect.description': 'Fix typos when you press space',
  'settings.prediction': 'Next-word prediction',
  'settings.prediction.description': 'Suggest the word that may follow',
  'settings.learning': 'Personal learning',
  'settings.learning.description': 'Remember your words on this phone',
  'settings.translation': 'Translation',
  'settings.myLanguage': 'My language',
  'settings.untypableLanguage':
    'Keyglot translates {language} but has no keys for it. Tap the globe key to write with your phone’s other keyboard, then switch back and tap Translate.',
  'settings.data': 'Your data',
  'settings.screenshots': 'Screenshots folder',
  'settings.screenshots.off':
    'Optional. Paste recent screenshots from the clipboard panel.',
  'settings.screenshots.on': 'Recent screenshots show in the clipboard panel.',
  'settings.screenshots.lost': 'Keyglot can no longer read this folder.',
  'settings.screenshots.choose': 'Choose',
  'settings.screenshots.revoke': 'Revoke',
  'settings.screenshots.grant': 'Grant access',
  'settings.screenshots.forget': 'Stop showing screenshots',
  'settings.privacyDescription': 'Clipboard, pinned items and learned words',
  'settings.about': 'About',
  'settings.version': 'Version',

  'typingLanguages.title': 'Languages',
  'typingLanguages.section': 'Typing languages',
  'typingLanguages.footer':
    'The globe key switches between them in this order.',
  'typingLanguages.add': 'Add a language',
  'typingLanguages.search': 'Search languages',
  'typingLanguages.withSuggestions': '{name} · Suggestions',
  'typingLanguages.withoutSuggestions': '{name} · No suggestions',
  'typingLanguages.noMatch': 'No language found',
  'typingLanguages.noMatchMessage': 'Try its English name or its own name.',
  'typingLanguages.untypable':
    'Chinese and Japanese can be translated, but are typed with your phone’s other keyboard.',

  'licenses.title': 'Licences',
  'licenses.introduction': 'Keyglot is built with these open-source works.',

  'privacy.title': 'Privacy & Data',
  'privacy.clipboard': 'Clipboard',
  'privacy.autoTranslate': 'Translate copied text',
  'privacy.autoTranslateDescription': 'Only while Translation Mode is on',
  'privacy.clearHistory': 'Clear clipboard history',
  'privacy.clearHistoryEmpty': 'Your history is empty',
  'privacy.clearHistoryOne': '1 item. Pinned items are kept.',
  'privacy.clearHistoryMany': '{count} items. Pinned items are kept.',
  'privacy.clearHistoryTitle': 'Clear clipboard history?',
  'privacy.clearHistoryMessage':
    'Copied text and images are removed from Keyglot. Pinned items are kept.',
  'privacy.retention':
    'History is encrypted on this phone and keeps your last {count} copies for {days} days.',
  'privacy.clear': 'Clear',
  'privacy.historyUnavailable':
    'Couldn’t open your clipboard history. Nothing has been deleted.',
  'privacy.historyKeyLost':
    'This phone no longer has the key to your clipboard history, so it can’t be read.',
  'privacy.resetHistory': 'Start a new history',
  'privacy.reset': 'Start again',
  'privacy.resetHistoryTitle': 'Start a new history?',
  'privacy.resetHistoryMessage':
    'The unreadable history and pinned items are deleted, and Keyglot saves what you copy again.',

  'pins.title': 'Pinned items',
  'pins.add': 'Add pinned text',
  'pins.showMore': 'Show more ({count})',
  'pins.empty': 'Nothing pinned yet',
  'pins.emptyMessage': 'Pin an address or a phrase to paste it in one tap.',
  'pins.image': 'Image',
  'pins.damaged': 'Unreadable item',
  'pins.edit': 'Edit {name}',
  'pins.delete': 'Delete {name}',
  'pins.editTitle': 'Edit pinned text',
  'pins.text': 'Text',
  'pins.textRequired': 'Enter the text to pin.',
  'pins.textTooLong': 'Use {count} characters or fewer.',
  'pins.save': 'Save',
  'pins.discardTitle': 'Discard your changes?',
  'pins.discard': 'Discard',
  'pins.keepEditing': 'Keep editing',
  'pins.deleteTitle': 'Delete this pinned item?',
  'pins.deleteMessage':
    'It is removed from the keyboard too. This can’t be undone.',

  'words.title': 'Learned words',
  'words.titleWithCount': 'Learned words · {count}',
  'words.search': 'Search learned words',
  'words.usedOnce': 'Once',
  'words.usedTimes': '{count} times',
  'words.rowHint': 'Shows Delete',
  'words.delete': 'Delete {term}',
  'words.deleted': '“{term}” removed',
  'words.changeFailed': 'Couldn’t save that change.',
  'words.removeAll': 'Remove all',
  'words.removeAllTitle': 'Remove all learned words?',
  'words.removeAllMessage':
    'Keyglot forgets every word and phrase it has learned from you. This can’t be undone.',
  'words.empty': 'No learned words yet',
  'words.emptyMessage':
    'Words you type twice appear here. They never leave this phone.',
  'words.learningOffMessage':
    'Turn on Personal learning in Settings and Keyglot remembers your words.',
  'words.noMatch': 'No words found',
  'words.noMatchMessage': 'Check the spelling or clear the search.',
  'words.failed': 'Couldn’t load your words',
  'words.failedMessage': 'Nothing has been deleted.',

  'account.introduction':
    'Sign in to use Translate, Grammar, Rewrite and Ask. Everyday typing needs no account.',
  'account.offline':
    'You’re offline. Typing still works, but your account needs a connection.',
  'account.sessionExpired':
    'You were signed out. Sign in again to keep using AI.',
  'account.modeLabel': 'Sign in or create an account',
  'account.signIn': 'Sign in',
  'account.signUp': 'Create account',
  'account.forgotPassword': 'Forgot password?',
  'account.activeUntil': 'Active until {date}',
  'account.upgrade': 'Upgrade to Pro',
  'account.changePlan': 'Change plan',
  'account.restore': 'Restore purchases',
  'account.signOut': 'Sign out',
  'account.signOutFailed':
    'Couldn’t remove your sign-in from this phone, so it may return after a restart.',
  'account.delete': 'Delete account',

  'form.email': 'E-mail',
  'form.emailRequired': 'Enter your e-mail address.',
  'form.emailInvalid': 'Enter an address like name@example.com.',
  'form.password': 'Password',
  'form.passwordHint': 'At least {count} characters.',
  'form.passwordRequired': 'Enter a password.',
  'form.passwordTooShort': 'Use at least {count} characters.',
  'form.passwordTooLong': 'Use {count} characters or fewer.',
  'form.showPassword': 'Show password',
  'form.hidePassword': 'Hide password',
  'form.code': '{count}-digit code',
  'form.codeInvalid': 'Enter the {count} digits from the e-mail.',
  'form.confirmationMismatch': 'Type {word} to continue.',

  'error.unreachable':
    'Couldn’t reach Keyglot. Check your connection and try again.',
  'error.unknown': 'Something went wrong. Try again.',
  'error.invalidCredentials': 'Wrong e-mail address or password.',
  'error.emailTaken': 'This address already has an account. Sign in instead.',
  'error.weakPassword':
    'Too easy to guess. Avoid common passwords, digits alone and your e-mail address.',
  'error.invalidCode': 'That code is wrong. Check the latest e-mail.',
  'error.expiredCode': 'That code no longer works. Ask for a new one.',
  'error.rateLimited': 'Too many attempts. Try again in a minute.',
  'error.rateLimitedMinutes':
    'Too many attempts. Try again in {count} minutes.',

  'verify.title': 'Verify your e-mail',
  'verify.message': 'Enter the code we sent to {email}',
  'verify.submit': 'Verify',
  'verify.resend': 'Resend code',
  'verify.resendIn': 'You can ask for another in {time}',
  'verify.resent': 'A new code is on its way. Check your spam folder too.',
  'verify.correctEmail': 'Wrong address?',
  'verify.correctEmailDescription': 'Cancel this sign-up and correct it',

  'reset.title': 'Reset password',
  'reset.requestMessage':
    'Enter your account’s e-mail address and we’ll send you a code.',
  'reset.sendCode': 'Send code',
  'reset.confirmationMessage':
    'If {email} has an account, a code is on its way.',
  'reset.newPassword': 'New password',
  'reset.submit': 'Save and sign in',
  'reset.changeEmail': 'Use another address',

  'usage.title': 'Usage this period',
  'usage.resetsOn': 'Resets {date}',
  'usage.count': '{used} / {limit}',
  'usage.exhaustedCount': 'Limit reached · {used} / {limit}',
  'usage.spokenCount': '{used} of {limit} used',
  'usage.noAllowance':
    'The Free plan covers everyday typing. AI features come with Pro.',
  'usage.failed': 'Couldn’t load your usage',

  'plan.free': 'Free',
  'plan.proMonthly': 'Pro monthly',
  'plan.proAnnual': 'Pro annual',

  'plans.title': 'Keyglot Pro',
  'plans.headline': 'Say it right, in any language',
  'plans.benefit.translate': 'Translate chats in 50 languages',
  'plans.benefit.grammar': 'Fix spelling and grammar',
  'plans.benefit.rewrite': 'Rewrite in four tones',
  'plans.benefit.ask': 'Ask AI without leaving the chat',
  'plans.choose': 'Choose a plan',
  'plans.name.proMonthly': 'Monthly',
  'plans.name.proAnnual': 'Annual',
  'plans.price.proMonthly': '{price} a month',
  'plans.price.proAnnual': '{price} a year ({monthlyPrice} a month)',
  'plans.saving': 'Save {percent}%',
  'plans.current': 'Current plan',
  'plans.subscribe': 'Subscribe',
  'plans.switch': 'Switch plan',
  'plans.terms':
    'Renews automatically until you cancel in your phone’s app store. Monthly usage limits apply. AI can make mistakes, so review before you send.',
  'plans.welcome': 'Welcome to Pro',
  'plans.failed': 'Couldn’t load the plans',
  'plans.failedMessage': 'The store didn’t answer. Check your connection.',
  'plans.unavailable': 'Subscriptions are not available yet',
  'plans.unavailableMessage':
    'Everyday typing stays free. Check again after the next update.',

  'billing.purchased':
    'Your plan is active. AI features are ready in the keyboard.',
  'billing.restored': 'Your subscription has been restored.',
  'billing.cancelled': 'Purchase cancelled. You haven’t been charged.',
  'billing.nothingToRestore':
    'No subscription was found for this phone’s store account.',
  'billing.storeFailed':
    'The store couldn’t complete that. Try again in a moment.',
  'billing.unavailable': 'Subscriptions are not available yet.',
  'billing.unreported':
    'Your purchase is safe, but Keyglot couldn’t activate it yet. It tries again whenever you open the app, or tap Restore purchases.',
  'billing.rejected':
    'This purchase couldn’t be verified. Check it in your phone’s app store.',
  'billing.ownedByOtherAccount':
    'This subscription belongs to another Keyglot account. Sign in to that one to use it.',

  'deletion.title': 'Delete your account?',
  'deletion.message':
    'Your account and its usage are deleted from our server. This can’t be undone.',
  'deletion.subscription':
    'This doesn’t stop payments. Cancel your subscription in your phone’s app store.',
  'deletion.confirmationLabel': 'Type {word} to confirm',
  'deletion.doneTitle': 'Account deleted',
  'deletion.doneMessage':
    'Your clipboard history, pinned items and learned words are still on this phone. Clear them too?',
  'deletion.keepData': 'Keep them',
  'deletion.clearData': 'Clear them',
} as const;
