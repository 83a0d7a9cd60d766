package access

// ActionRule is one candidate for a record's allowed_actions.
type ActionRule[Action any] struct {
	action    Action
	isAllowed bool
}

// AllowIf returns a rule that allows action when isAllowed is true.
func AllowIf[Action any](action Action, isAllowed bool) ActionRule[Action] {
	return ActionRule[Action]{action: action, isAllowed: isAllowed}
}

// ListActions returns the allowed actions in the order of rules. The result is never nil.
func ListActions[Action any](rules ...ActionRule[Action]) []Action {
	actions := make([]Action, 0, len(rules))
	for _, rule := range rules {
		if rule.isAllowed {
			actions = append(actions, rule.action)
		}
	}
	return actions
}
