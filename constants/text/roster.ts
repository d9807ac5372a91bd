export const roster = {
  title: 'Import members',
  file: {
    title: 'From a spreadsheet',
    hint: 'An Excel (.xlsx) or CSV file with a Name column. Group and Role are optional.',
    choose: 'Choose a file',
    chooseAgain: 'Choose the file again',
  },
  paste: {
    title: 'Or paste a list',
    label: 'Names or spreadsheet cells',
    hint: 'One name on each line, or cells copied with their header row.',
    example: 'Name, Group, Role\nAna Reis, North, Regular pioneer\nMei Chen, South, Publisher',
    source: 'Pasted list',
    edit: 'Edit the list',
    empty: 'Paste some names first, or choose a file.',
  },
  privacy: 'Only names, groups and roles are kept. Other columns, such as phone numbers, are never stored.',
  preview: 'Preview',
  change: 'Change',
  rowCount_one: '{{count, number}} name read',
  rowCount_other: '{{count, number}} names read',
  startMonth: 'First month to collect reports for',
  tiles: { new: 'New', existing: 'Existing', ambiguous: 'To answer', problem: 'Problems' },
  sections: {
    problem: 'To correct',
    ambiguous: 'Is this the same person?',
    new: 'New members',
    existing: 'Already in Sheaf',
  },
  row: 'Row {{rowNumber, number}}',
  unreadable: 'This list could not be read',
  blocked: 'Nobody is added until every row can be read. Correct the rows below, then try again.',
  nothingNew: 'Everyone in this list is already in Sheaf.',
  inSheaf: 'In Sheaf: {{details}}',
  unchanged: 'Stays as in Sheaf: {{details}}',
  left: 'Left after {{month}}',
  repeated: 'This name and group appear earlier in the list too.',
  answerFor: 'Is {{name}} the same person?',
  answerAll: 'One answer for all',
  answers: { samePerson: 'Same person', differentPerson: 'Add as new' },
  unanswered_one: '{{count, number}} question to answer',
  unanswered_other: '{{count, number}} questions to answer',
  add_one: 'Add {{count, number}} member',
  add_other: 'Add {{count, number}} members',
  added_one: '{{count, number}} member added',
  added_other: '{{count, number}} members added',
  columns: { name: 'names', firstName: 'first names', lastName: 'last names', group: 'groups' },
  errors: {
    tooLarge:
      'This list is larger than {{max, number}} MB. Copy the names, groups and roles into a new file and import that.',
    unpackedTooLarge:
      'This workbook is larger than {{max, number}} MB once unpacked. Save the sheet with the members as “CSV UTF-8” and import that.',
    tooManyCells:
      'This workbook has cells far outside the list. Copy the names, groups and roles into a new file and import that.',
    tooManyRows: 'This list has more than {{max, number}} rows. Split it, and import one part at a time.',
    unsupportedFormat:
      'Sheaf cannot read {{extension}} files. Save the list as Excel (.xlsx) or “CSV UTF-8”, or copy and paste it.',
    notUtf8:
      'This file is not UTF-8 text, so names could come out wrong. Save it as “CSV UTF-8” or Excel (.xlsx), or copy and paste the list.',
    unreadableWorkbook:
      'This file is damaged, has a password, or is not an Excel workbook. Save it again as Excel (.xlsx) without a password, or copy and paste the list.',
    severalSheets:
      'More than one sheet could be the list of members: {{names}}. Save the one you need as its own file, or copy and paste it.',
    empty: 'There are no names in this list. Put one member on each row.',
    noHeader:
      'The list has several columns, but none is headed “Name”, so it is not clear which is which. Add a first row such as: Name, Group, Role.',
    repeatedColumn: 'More than one column holds {{column}}. Remove or rename all but one.',
    partialNameColumns:
      'Only one part of the name has a column. Head the columns “First name” and “Last name”, or use one column headed “Name”.',
    unclosedQuote: 'A quotation mark (") is out of place or never closed. Remove it or add the missing one.',
    extraCells:
      'This row has more cells than the header. Put quotation marks around a name that contains a comma, or give every column a heading.',
    otherSeparator:
      'This row separates its cells differently from the header. Use the same separator in every row.',
    groupBlocks:
      'Each group is named only once, so it is not clear whether the members below belong to it. Give every row its group. If the cells are merged, import the Excel (.xlsx) file itself.',
    missingName: 'The name is missing. Add it or remove the row.',
    notAName:
      '“{{value}}” looks like a heading or a note, not a name. Remove the row, and put any groups and roles in their own columns.',
    personalDetail:
      '“{{value}}” seems to hold a phone number, date or e-mail address. Sheaf keeps only names, groups and roles, so please remove it.',
    tooLong: {
      name: 'The name is longer than {{max, number}} characters. Shorten it.',
      group: 'The group is longer than {{max, number}} characters. Shorten it.',
    },
    unknownRole:
      'It is not clear which role “{{value}}” means. Use Publisher, Auxiliary pioneer, Regular pioneer or Special pioneer, or leave it empty.',
    twoRoles: 'This row gives two different roles. Keep one.',
  },
} as const;
