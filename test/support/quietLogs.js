// firebase-functions logs a line for every call, through the console that it finds as it loads.
console.debug = console.warn = () => {};
