// Package httpapi serves api/openapi.yaml and the built desk on Fiber.
package httpapi

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
