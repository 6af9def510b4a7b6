export default { signIn: {}, setup: {}, tabs: {}, screens: {} };
