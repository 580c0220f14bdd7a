/** The account that plays a role, such as "Maker", in every release's set. It exists nowhere else. */
export const accountOf = (role) => ({email: `${role.toLowerCase().replace(' ', '')}@example.test`, password: 'stored-data-fixture', displayName: role});
