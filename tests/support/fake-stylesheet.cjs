// Metro compiles the stylesheet; under Jest, class names style nothing.
module.exports = {};
