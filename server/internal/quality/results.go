package quality

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/qualityapi"
)

func decodeResults(encoded []byte) ([]qualityapi.InspectionResult, error) {
	var results []qualityapi.InspectionResult
	if err := json.Unmarshal(encoded, &results); err != nil {
		return nil, fmt.Errorf("decode inspection results: %w", err)
	}
	return results, nil
}

// mergeResults returns the template's checks with the inputs of the same name, followed by the added checks.
// An input replaces any reading or added check that was saved before.
func mergeResults(stored []qualityapi.InspectionResult, inputs []qualityapi.InspectionResultInput) ([]qualityapi.InspectionResult, error) {
	results := make([]qualityapi.InspectionResult, 0, len(inputs))
	for _, check := range stored {
		if check.IsFromTemplate {
			check.Value, check.Pass = nil, nil
			results = append(results, check)
		}
	}
	for inputIndex, input := range inputs {
		field := fmt.Sprintf("results.%d", inputIndex)
		if findInput(inputs, input.Name) != inputIndex {
			return nil, apperror.Invalid(field+".name", "duplicate", "check %q has more than one result", input.Name)
		}
		index := slices.IndexFunc(results, func(check qualityapi.InspectionResult) bool { return isSameName(check.Name, input.Name) })
		if index < 0 {
			index = len(results)
			results = append(results, buildAddedCheck(input))
		}
		results[index] = applyInput(results[index], input)
		if err := checkLimits(field, results[index].Min, results[index].Max); err != nil {
			return nil, err
		}
	}
	return results, nil
}

func buildAddedCheck(input qualityapi.InspectionResultInput) qualityapi.InspectionResult {
	kind := qualityapi.CheckKindPassFail
	if input.Min != nil || input.Max != nil || input.Value != nil || input.Unit != nil {
		kind = qualityapi.CheckKindMeasurement
	}
	return qualityapi.InspectionResult{Name: strings.TrimSpace(input.Name), Kind: kind, Unit: optional.OmitZero(optional.TrimText(input.Unit))}
}

// applyInput judges a measurement with limits by its value alone, whatever input.Pass says.
func applyInput(check qualityapi.InspectionResult, input qualityapi.InspectionResultInput) qualityapi.InspectionResult {
	if check.Kind == qualityapi.CheckKindPassFail {
		check.Pass = input.Pass
		return check
	}
	if check.Min == nil && check.Max == nil {
		check.Min, check.Max = input.Min, input.Max
	}
	check.Value = input.Value
	switch {
	case check.Value == nil:
	case check.Min == nil && check.Max == nil:
		check.Pass = new(optional.GetOr(input.Pass, true))
	default:
		isBelow := check.Min != nil && check.Value.LessThan(*check.Min)
		isAbove := check.Max != nil && check.Value.GreaterThan(*check.Max)
		check.Pass = new(!isBelow && !isAbove)
	}
	return check
}

// requireAllResults refuses a check without a reading or verdict.
func requireAllResults(results []qualityapi.InspectionResult, inputs []qualityapi.InspectionResultInput) error {
	for _, result := range results {
		if result.Pass != nil {
			continue
		}
		inputIndex := findInput(inputs, result.Name)
		switch {
		case inputIndex < 0:
			return apperror.Invalid("results", "required", "check %q has no result", result.Name)
		case result.Kind == qualityapi.CheckKindMeasurement:
			return apperror.Invalid(fmt.Sprintf("results.%d.value", inputIndex), "required", "check %q needs a value", result.Name)
		default:
			return apperror.Invalid(fmt.Sprintf("results.%d.pass", inputIndex), "required", "check %q needs pass", result.Name)
		}
	}
	return nil
}

// describeFailures returns one line of text per failed check.
func describeFailures(results []qualityapi.InspectionResult) []string {
	var lines []string
	for _, result := range results {
		if optional.GetOr(result.Pass, true) {
			continue
		}
		reading := strings.TrimSpace(fmt.Sprintf("%s %s", optional.Get(result.Value), optional.Get(result.Unit)))
		switch {
		case result.Min != nil && result.Value.LessThan(*result.Min):
			lines = append(lines, fmt.Sprintf("%s: %s, below the minimum of %s", result.Name, reading, result.Min))
		case result.Max != nil:
			lines = append(lines, fmt.Sprintf("%s: %s, above the maximum of %s", result.Name, reading, result.Max))
		default:
			lines = append(lines, result.Name+": failed")
		}
	}
	return lines
}

func checkLimits(checkField string, minimum, maximum *decimal.Decimal) error {
	if minimum != nil && maximum != nil && maximum.LessThan(*minimum) {
		return apperror.Invalid(checkField+".max", "too_small", "max %s is below min %s", maximum, minimum)
	}
	return nil
}

func findInput(inputs []qualityapi.InspectionResultInput, name string) int {
	return slices.IndexFunc(inputs, func(input qualityapi.InspectionResultInput) bool { return isSameName(input.Name, name) })
}

func isSameName(first, second string) bool {
	return strings.EqualFold(strings.TrimSpace(first), strings.TrimSpace(second))
}
