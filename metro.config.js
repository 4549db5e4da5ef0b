const { getDefaultConfig } = require("expo/metro-config");

// Metro calls Promise.withResolvers, which Node 20 does not have.
Promise.withResolvers ??= () => {
	const resolvers = {};
	resolvers.promise = new Promise((resolve, reject) => {
		Object.assign(resolvers, { resolve, reject });
	});
	return resolvers;
};

module.exports = getDefaultConfig(__dirname);
