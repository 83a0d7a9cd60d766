export const home = {
  groups: { administration: 'Administration', business: 'Business', records: 'Records' },
  links: {
    Assets: 'Assets',
    AuditLog: 'Audit log',
    Documents: 'Documents',
    Finance: 'Finance',
    Imports: 'Import and export',
    Integrations: 'Integrations',
    Items: 'Items',
    Locations: 'Locations',
    Partners: 'Partners',
    Reports: 'Reports',
    Roles: 'Roles',
    Settings: 'Settings',
    SyncQueue: 'Sync queue',
    Users: 'Users',
    WorkCentres: 'Work centres',
    Workflows: 'Workflows',
  },
  profile: 'Profile',
  tabs: { Home: 'Home', Work: 'Work', Scan: 'Scan', Tasks: 'Tasks', More: 'More' },
} as const;

/** The text of the problem codes that this domain's routes return. */
export const homeErrors = {} as const;
