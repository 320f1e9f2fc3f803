from nahbei.core.feature import Feature

feature = Feature()
